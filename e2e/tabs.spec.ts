import { expectAccessible } from './support/accessibility';
import { openApp } from './support/open-app';
import { test } from './support/rig';
import { openTab } from './time-tab';

// At phone size axe takes the tab in front for a dialog, and excuses whatever is behind it.
test.use({ viewport: { width: 1366, height: 768 } });

test('the keyboard cannot reach a tab that is out of sight', async ({ page }) => {
  await openApp(page);
  for (const name of ['History', 'Progress', 'Settings', 'Time']) {
    await openTab(page, name);
    await expectAccessible(page);
  }
});
