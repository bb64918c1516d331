<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Mirador</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* The transform keeps fixed-position modals inside the frame. */
      @media (min-width: 600px) {
        html.phone-frame {
          background: #dcdde1;
          overflow: hidden;
        }
        html.phone-frame body {
          width: 390px;
          margin: 0 auto;
          transform: translateZ(0);
          box-shadow: 0 0 40px rgba(0, 0, 0, 0.12);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
