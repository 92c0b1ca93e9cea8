import { expect, type Page } from "@playwright/test";
import { test } from "./fixtures";

/** Empties idb-keyval's default store, which holds the preview's photo files. */
async function deletePhotoFiles(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const request = indexedDB.open("keyval-store");
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction("keyval", "readwrite");
    transaction.objectStore("keyval").clear();
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
}

test.beforeEach("take both photos offline", async ({ app, store }) => {
  await app.pairAndStartEvaluation(await store.issuePairingCode());
  await app.phone.setHardwareState({ isAirplaneMode: true });
  await app.passSteps("display", "camera");
  await app.openFrontViewfinder();
  await app.capturePhotos();
});

test("photo files lost during an evaluation", async ({ app, page, captureState }) => {
  await deletePhotoFiles(page);
  await app.phone.setHardwareState({ isAirplaneMode: false });
  await app.phone.launchApp();
  await app.pressButton("home.resume.confirm");
  await expect(app.phone.getText(app.translateKey("tools.camera.photoDropped"))).toHaveCount(2);
  await captureState("step-4-camera-photo-lost");
  await app.passSteps("camera");
  await app.waitForText("summary.photoDropped.title");
  await captureState("summary-photo-lost");
});

test.describe("a completed evaluation", () => {
  test.beforeEach("complete the evaluation offline", async ({ app }) => {
    await app.passSteps("camera");
    await app.enterGradeAndOffer();
    await app.pressButton("summary.complete");
    await app.waitForText("sessionDetail.wait.title");
  });

  test("photo files lost before the upload", async ({ app, page, inputs, captureState }) => {
    await deletePhotoFiles(page);
    await app.phone.setHardwareState({ isAirplaneMode: false });
    // The relaunch drops the cached thumbnails.
    await app.phone.launchApp();
    await app.phone.getText(inputs.deviceLabel).click();
    await app.waitForText("sessionDetail.wait.photoMissing");
    await app.waitForText("record.photoLost");
    await captureState("detail-photo-lost", { isScrolled: true });
  });

  test("a zoomed photo, an undecodable one and a failed download", async ({ app, page, inputs, captureState }) => {
    const title = app.translateKey("status.lens.rear");
    await app.pressButton("record.openPhoto", { title });
    await app.waitForText("common.photoViewer.hint");
    const { width, height } = page.viewportSize()!;
    await page.mouse.dblclick(width / 2, height / 2);
    await captureState("photo-viewer-zoomed");
    await page.getByAltText(title).dispatchEvent("error");
    await app.waitForText("common.photoViewer.unavailable");
    await captureState("photo-viewer-unavailable");
    await app.pressButton("common.close");

    await app.phone.setHardwareState({ isAirplaneMode: false });
    await app.waitForText("sessionDetail.saved.title", { recordNumber: 1 });
    await deletePhotoFiles(page);
    await app.phone.setHardwareState({ isAirplaneMode: true });
    await app.phone.launchApp();
    await app.phone.getText(inputs.deviceLabel).click();
    await app.waitForText("record.photoUnavailable");
    await captureState("detail-photo-not-loaded", { isScrolled: true });
  });

  test("upload progress, then a failed removal of store data", async ({ app, page, captureState }) => {
    const uploadGate = Promise.withResolvers<void>();
    await page.route("**/sessions/*/photos", async (route) => {
      await uploadGate.promise;
      await route.continue();
    });
    await app.phone.setHardwareState({ isAirplaneMode: false });
    await app.waitForText("sync.uploadingPhoto", { photoNumber: 1, photoCount: 2 });
    await captureState("detail-uploading");
    await app.pressButton("common.close");
    await app.waitForText("home.recent");
    await captureState("home-uploading", { isScrolled: true });
    uploadGate.resolve();
    await app.waitForText("home.allSyncedTitle");
    await captureState("home-all-synced");

    // The preview keeps its tokens in localStorage.
    await page.evaluate(() => {
      Storage.prototype.removeItem = (key) => {
        throw new Error(`Cannot remove key "${key}"`);
      };
    });
    await app.pressButton("sync.removeStoreData");
    await app.pressButton("sync.unpair.customer_device.confirm");
    await app.waitForText("pairing.unpaired.failedTitle");
    await captureState("unpair-failed");
  });
});
