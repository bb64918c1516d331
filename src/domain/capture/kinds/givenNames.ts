/** Common given names, without those that are also everyday words, such as Mark, Rose and Luz. */
export const GIVEN_NAMES = new Set(
  `aaron abdul adam adrian adriana ahmed aisha alan alba albert alberto alejandra alejandro alex alexander alfonso ali
  alice alicia alison alvaro amanda amelia amir amy ana andrea andres andrew andy angela anna anne anthony antonio arjun
  arthur ava barbara bea beatriz becky belen ben benjamin beth bob borja brenda brian bruno camila carla carlos carmen
  carol carolina caroline catalina catherine cecilia cesar charles charlie charlotte chen chloe chris christina claire
  clara claudia connor cristina dan dani daniel daniela dave david deborah diana diego donna dylan eduardo edward elena
  eli elisa elizabeth ella ellen ellie emilio emily emma enrique eric erin esteban esther ethan eva fatima federico
  felipe felix fernanda fernando fiona francisco fred gabriel gabriela gary gemma george gonzalo graham greg guadalupe
  guillermo gustavo hannah harry hassan hector helen henry hugo ian ignacio iker ines irene isaac isabel isabella ismael
  ivan jack jacob jaime jake james jamie jane janet jason javi javier jeff jen jennifer jenny jess jessica jesus jim jo
  joan joaquin joe john jon jonathan jorge jose joseph josh juan julia julian julie karen kate katie keith kelly ken
  kevin kim kyle lara laura lauren leah lena leo leticia liam lily linda lisa liz lola lorena louise lucas lucia lucy
  luis luisa luke maite manolo manuel marco marcos marcus margaret maria mariana marina mario marisol marta martha
  martin martina mary mateo matias matt matthew maya megan mei melissa mercedes mia michael michelle miguel mike miriam
  mohammed molly monica nacho nadia nancy naomi natalia natalie nathan neil nick nicolas nicole nina noah noelia nora
  nuria oliver olivia omar oscar owen pablo paco pam patricia patrick paul paula pedro pepe pete peter phil pilar priya
  rachel rafa rafael rahul raj ramon raquel raul rebecca ricardo richard rita rob robert roberto rocio rodrigo roger
  ruben ruth ryan sally sam samantha samuel sandra santiago sara sarah scott sean sebastian sergio sharon silvia simon
  sofia sonia sophia sophie stephanie stephen steve steven susan susana teo teresa theo thomas tim tina tom tomas tony
  valentina valeria vanessa veronica vicente victor victoria wei wendy william ximena yolanda yuki zara zoe`.split(
    /\s+/,
  ),
);
