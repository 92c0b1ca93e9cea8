import { Button, Stack, UnstyledButton } from "@mantine/core";
import { mdiCameraOffOutline, mdiCloudUploadOutline, mdiImageRemoveOutline } from "@mdi/js";
import type { ReactNode } from "react";
import { PHOTO_LABELS } from "../../../../src/domain/labels.ts";
import { hasMinimumRole } from "../../../../src/domain/roles.ts";
import { LENSES } from "../../../../src/domain/session.ts";
import type { Schemas } from "../../api/client.ts";
import { Card } from "../../components/Card.tsx";
import { MissingPhotosPill } from "../../components/evaluation/MissingPhotosPill.tsx";
import { useDialogState } from "../../session/drafts.ts";
import { useSession } from "../../session/useSession.ts";
import { PhotoImage, PhotoPlaceholder, type PhotoReference } from "./PhotoImage.tsx";
import { PhotoRemovalDialog } from "./PhotoRemovalDialog.tsx";
import classes from "./Photos.module.css";
import { PhotoViewer } from "./PhotoViewer.tsx";
import printClasses from "./print.module.css";
import { TouchMap } from "./TouchMap.tsx";

const PLACEHOLDERS = {
  undeclared: { icon: mdiCameraOffOutline, text: "No photo taken" },
  missing: { icon: mdiCloudUploadOutline, text: "Not received" },
  removed: { icon: mdiImageRemoveOutline, text: "Removed" },
};

interface PhotoDialog {
  name: "viewer" | "removal";
  photo: PhotoReference;
}

export function PhotosCard({ evaluation }: { evaluation: Schemas["Evaluation"] }): ReactNode {
  const canRemove = hasMinimumRole(useSession().user.role, "manager");
  const [dialog, setDialog] = useDialogState<PhotoDialog | null>(`photos-${evaluation.id}`, null);
  const openViewer = (photo: PhotoReference) => setDialog({ name: "viewer", photo });
  const openRemoval = (photo: PhotoReference) => setDialog({ name: "removal", photo });
  const closeDialog = () => setDialog(null);

  const titles = PHOTO_LABELS[evaluation.evaluationTarget];
  const photos = evaluation.photos.map(({ id, lens, state }) => ({
    sessionId: evaluation.id,
    photoId: id,
    title: titles[lens],
    lens,
    state,
  }));
  const receivedPhotos = photos.filter(({ state }) => state === "received");
  const cellMap = evaluation.steps.find(({ stepKey }) => stepKey === "touch")?.readings.cellMap;

  return (
    <Card>
      <Stack gap="sm">
        <MissingPhotosPill
          receivedCount={receivedPhotos.length}
          expectedCount={photos.filter(({ state }) => state !== "removed").length}
        />
        <div className={classes.figures}>
          {LENSES.map((lens) => {
            const photo = photos.find((candidate) => candidate.lens === lens);
            return (
              <figure key={lens}>
                {photo?.state === "received" ? (
                  <UnstyledButton
                    className={classes.openButton}
                    aria-label={`Open photo: ${photo.title}`}
                    onClick={() => openViewer(photo)}
                  >
                    <PhotoImage key={photo.photoId} photo={photo} variant="thumbnail" />
                  </UnstyledButton>
                ) : (
                  <PhotoPlaceholder {...PLACEHOLDERS[photo?.state ?? "undeclared"]} />
                )}
                <figcaption>
                  {titles[lens]}
                  {canRemove && photo?.state === "missing" && (
                    <Button
                      variant="subtle"
                      color="danger"
                      fullWidth
                      px={0}
                      mb={-12}
                      fz="xs"
                      className={printClasses.screenOnly}
                      aria-label={`Remove photo: ${photo.title}`}
                      onClick={() => openRemoval(photo)}
                    >
                      Remove
                    </Button>
                  )}
                </figcaption>
              </figure>
            );
          })}
          {typeof cellMap === "string" && (
            <figure className={classes.touchMapFigure}>
              <TouchMap cellMap={cellMap} />
              <figcaption>Touch map</figcaption>
            </figure>
          )}
        </div>
      </Stack>
      {dialog?.name === "viewer" && (
        <PhotoViewer
          photo={dialog.photo}
          photos={receivedPhotos}
          onSelect={openViewer}
          onRemove={canRemove ? openRemoval : undefined}
          onClose={closeDialog}
        />
      )}
      {dialog?.name === "removal" && <PhotoRemovalDialog photo={dialog.photo} onClose={closeDialog} />}
    </Card>
  );
}
