/** Simulates the phone's text size setting, for which a browser has no equivalent. */
export async function simulateFontScale(page, previewUrl, fontScale) {
  // react-native-web reports a constant `fontScale`, from which the app's layouts are chosen.
  await page.route(`${previewUrl}/**/*.js`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
  await page.addInitScript(scaleTextElements, fontScale);
}

/** Runs in the page. */
function scaleTextElements(fontScale) {
  // react-native-web drops the props that limit a text's scale, so they are read from the element's React owners.
  function getTextScale(element) {
    const [, elementFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = elementFiber; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll('[dir=auto]:not([data-scaled])')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getTextScale(element);
      Object.assign(element.style, {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
      });
      element.dataset.scaled = '';
    }
  }).observe(document, { childList: true, subtree: true });
}
