import type { Locator, Page } from 'playwright-core';
import { button, dialog, field } from './app';

const MOST_STOPS = 80;

/** Works a page with Tab, Enter, Space and typing alone, so that a control out of the keyboard's reach fails. */
export function keyboardOf(page: Page) {
  async function reach(target: Locator) {
    const element = (await target
      .and(page.locator(':not([aria-disabled=true]):not(:disabled)'))
      .elementHandle())!;
    for (let stops = 0; stops < MOST_STOPS; stops += 1) {
      const side = await element.evaluate((wanted) => {
        const focused = document.activeElement ?? document.body;
        if (wanted === focused) return 'here';
        return focused.compareDocumentPosition(wanted) & Node.DOCUMENT_POSITION_PRECEDING
          ? 'behind'
          : 'ahead';
      });
      if (side === 'here') return;
      await page.keyboard.press(side === 'behind' ? 'Shift+Tab' : 'Tab');
    }
    throw new Error(`Tab never reached ${String(target)}`);
  }

  async function hit(target: Locator, ...keys: string[]) {
    await reach(target);
    for (const key of keys) await page.keyboard.press(key);
  }

  return {
    hit,
    press: (name: string | RegExp) => hit(button(page, name), 'Enter'),
    answer: (name: string) => hit(button(dialog(page), name), 'Enter'),
    choose: (role: 'radio' | 'switch' | 'checkbox', name: string) =>
      hit(page.getByRole(role, { name, exact: true }), 'Space'),
    async type(label: string, words: string) {
      await hit(field(page, label), 'ControlOrMeta+a');
      await page.keyboard.insertText(words);
    },
  };
}
