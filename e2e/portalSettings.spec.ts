import { expect, test } from "./support/fixtures";
import { clickButton } from "./support/portalActions";
import { signInAs } from "./support/portalPage";

test("the time zone list opens below its field", async ({ page, store }) => {
  await signInAs(page, store, "owner");
  await page.goto("/portal/settings");
  await clickButton(page, /^Edit /);
  const field = page.getByRole("combobox", { name: "Time zone" });

  await field.fill("America/C");

  const option = page.getByRole("option", { name: /Caracas/ });
  await option.hover();
  expect((await option.boundingBox())?.y).toBeGreaterThan((await field.boundingBox())!.y);
});
