/** Waits for the insights first, because they load above the cards and move them. */
export async function scrollToCard(page, area, block) {
  await page.getByTestId('insights').waitFor();
  await page.getByTestId(`card-${area}`).evaluate((card, block) => card.scrollIntoView({ block }), block);
}
