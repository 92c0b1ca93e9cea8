import { expect, test } from "./support/fixtures";

test("a second tab shows a message until the first tab closes", async ({ pairedPhone: { page: firstTab }, store }) => {
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await expect(secondTab.getByRole("heading", { name: "The preview is open in another tab" })).toBeVisible();

  await firstTab.close();

  await expect(secondTab.getByRole("heading", { name: store.name })).toBeVisible();
});
