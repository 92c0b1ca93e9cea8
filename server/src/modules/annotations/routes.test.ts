import { readdir } from "node:fs/promises";
import { describe, expect, test } from "vitest";
import { buildPhoto } from "../../../test/support/documents.ts";
import {
  createPortalWithOwner,
  createTestEvaluation,
  getEvaluation,
  postAnnotation,
  postSerialCorrection,
  sendAnnotation,
} from "../../../test/support/evaluations.ts";
import { expectProblem } from "../../../test/support/problems.ts";
import { readJson } from "../../../test/support/staff.ts";

async function createAnnotationFixture() {
  const { portal, owner } = await createPortalWithOwner();
  const photo = buildPhoto("front");
  const evaluation = await createTestEvaluation(portal, { photos: [photo] });
  return {
    ...evaluation,
    owner,
    uploadPhoto: () => evaluation.uploadPhoto(photo.id),
    removePhoto: () => postAnnotation(owner, evaluation.id, `photos/${photo.id}/remove`, { reason: "Shows a person" }),
    listAuditEntries: async (action: string) => (await owner.getJson(`/audit-entries?action=${action}`)).items,
    listPhotoFiles: async () =>
      (await readdir(portal.config.photoDirectory, { recursive: true })).filter((name) => name.endsWith(".jpg")),
  };
}

describe("comments", () => {
  test("appends and audits a comment with its author", async () => {
    const { owner, id, listAuditEntries } = await createAnnotationFixture();
    const text = "Трещина 屏幕划痕 <b>&\nSecond line";

    await postAnnotation(owner, id, "comments", { text });

    expect((await getEvaluation(owner, id)).history).toMatchObject([
      { kind: "comment", title: text, attribution: owner.name },
      { title: "Record received" },
      { title: "Device paired" },
    ]);
    expect(await listAuditEntries("session.comment_added")).toMatchObject([{ subjectId: id, description: text }]);
  });

  test("limits a comment to 2,000 code points", async () => {
    const { owner, id } = await createAnnotationFixture();

    await postAnnotation(owner, id, "comments", { text: "📱".repeat(2000) });

    await expectProblem(
      await sendAnnotation(owner, id, "comments", { text: "a".repeat(2001) }),
      400,
      "validation_failed",
      "2,000",
    );
  });
});

describe("serial corrections", () => {
  test("shows the normalized correction and keeps the recorded serial", async () => {
    const { owner, id } = await createAnnotationFixture();

    await postSerialCorrection(owner, id, "00-440000-123457-2");

    expect(await getEvaluation(owner, id)).toMatchObject({
      serial: "004400001234572",
      recordedSerials: { serial: "004400001234564" },
    });
  });

  test("adds a second serial without changing the first", async () => {
    const { owner, id } = await createAnnotationFixture();

    await postSerialCorrection(owner, id, "004400001234572", "secondarySerial");

    expect(await getEvaluation(owner, id)).toMatchObject({
      serial: "004400001234564",
      secondarySerial: "004400001234572",
    });
  });

  test("audits a repeated correction once", async () => {
    const { owner, id, listAuditEntries } = await createAnnotationFixture();

    await Promise.all([1, 2].map(() => postSerialCorrection(owner, id, "004400001234572")));

    expect(await listAuditEntries("session.serial_corrected")).toMatchObject([
      { description: "004400001234564 → 004400001234572 · Read from the SIM tray" },
    ]);
  });
});

describe("photo removal", () => {
  test("deletes the files of a received photo", async () => {
    const { owner, id, uploadPhoto, removePhoto, listPhotoFiles } = await createAnnotationFixture();
    await uploadPhoto();
    expect(await listPhotoFiles()).toHaveLength(2);

    await removePhoto();

    expect(await listPhotoFiles()).toEqual([]);
    expect((await getEvaluation(owner, id)).photos).toMatchObject([{ state: "removed" }]);
  });

  test("neither requests nor stores a removed photo that never arrived", async () => {
    const { device, document, uploadPhoto, removePhoto, listPhotoFiles } = await createAnnotationFixture();

    await removePhoto();

    expect((await readJson(await device.putSession(document))).missingPhotoIds).toEqual([]);
    await uploadPhoto();
    expect(await listPhotoFiles()).toEqual([]);
  });

  test("removes the record from the list of missing photos", async () => {
    const { owner, removePhoto } = await createAnnotationFixture();

    await removePhoto();

    expect((await owner.getJson("/evaluations?missingPhotos=true")).items).toEqual([]);
  });

  test("audits a repeated removal once, with its reason", async () => {
    const { removePhoto, listAuditEntries } = await createAnnotationFixture();

    await Promise.all([removePhoto(), removePhoto()]);

    expect(await listAuditEntries("session.photo_removed")).toMatchObject([
      { description: "Front camera · Shows a person" },
    ]);
  });
});
