import { LANGUAGES, THEME_PREFERENCES } from '../src/domain/settings';
import { SCENARIOS, type DevOptions } from './options';

const FAILURE_CHOICES = [
  '',
  ...['database', 'calendar', 'health', 'mail', 'weather', 'assistant', 'cloud', 'quotes'].flatMap(
    (service) => ['slow', 'hang', 'error'].map((mode) => `${service}:${mode}`),
  ),
  'cloud:refuse',
  'cloud:quota',
  'cloud:signedOut',
  'cloud:accountChanged',
  'dictation:error',
  'dictation:silence',
  'lock:error',
  'permissions:deny',
];

const MENU_STYLE = 'position:fixed;top:16px;left:16px;display:grid;gap:8px;font:13px system-ui;color:#333';

function createSelect(name: string, choices: readonly string[], value: string): HTMLElement {
  const select = document.createElement('select');
  select.append(...choices.map((choice) => new Option(choice || 'none', choice, false, choice === value)));
  select.onchange = () => location.assign(`/?${new URLSearchParams({ [name]: select.value })}`);
  const label = document.createElement('label');
  label.style.cssText = 'display:grid;gap:2px';
  label.append(name, select);
  return label;
}

/** Shown beside the phone frame, where a wide browser window has room for it. */
export function showDevMenu(options: DevOptions): void {
  if (options.frame !== 'phone' || innerWidth < 760) return;
  const menu = document.createElement('aside');
  menu.style.cssText = MENU_STYLE;
  menu.append(
    createSelect('scenario', SCENARIOS, options.scenario),
    createSelect('language', LANGUAGES, options.language),
    createSelect('theme', THEME_PREFERENCES, options.theme),
    createSelect('fail', FAILURE_CHOICES, options.fail),
    createSelect('frame', ['phone', 'full', 'tv'], options.frame),
  );
  document.documentElement.append(menu);
}
