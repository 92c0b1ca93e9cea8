import { Button, Stack } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiDeleteOutline, mdiMagnifyMinusOutline, mdiMagnifyPlusOutline, mdiSwapHorizontal } from "@mdi/js";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { Dialog, DialogActions } from "../../components/Dialog.tsx";
import { Icon } from "../../components/Icon.tsx";
import { PhotoImage, type PhotoReference } from "./PhotoImage.tsx";
import classes from "./Photos.module.css";

interface PhotoViewerProps {
  photo: PhotoReference;
  /** The record's received photos, at most one for each lens. */
  photos: PhotoReference[];
  onSelect: (photo: PhotoReference) => void;
  /** Omit when the user may not remove photos. */
  onRemove?: (photo: PhotoReference) => void;
  onClose: () => void;
}

function scrollToCenter(element: HTMLElement): void {
  element.scrollTo((element.scrollWidth - element.clientWidth) / 2, (element.scrollHeight - element.clientHeight) / 2);
}

export function PhotoViewer({ photo, photos, onSelect, onRemove, onClose }: PhotoViewerProps): ReactNode {
  const [isZoomed, { toggle: toggleZoom }] = useDisclosure();
  const otherPhoto = photos.find(({ photoId }) => photoId !== photo.photoId);
  const viewportRef = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    if (isZoomed && viewportRef.current) scrollToCenter(viewportRef.current);
  }, [isZoomed]);

  return (
    <Dialog title={photo.title} width={900} onClose={onClose}>
      <Stack gap="xs">
        <div
          ref={viewportRef}
          className={classes.viewport}
          data-zoomed={isZoomed}
          role="group"
          aria-label="Photo"
          tabIndex={0}
        >
          <PhotoImage key={photo.photoId} photo={photo} variant="full" />
        </div>
        <DialogActions>
          {onRemove && (
            <Button
              variant="subtle"
              color="danger"
              me={{ xs: "auto" }}
              leftSection={<Icon path={mdiDeleteOutline} />}
              onClick={() => onRemove(photo)}
            >
              Remove photo
            </Button>
          )}
          <Button
            variant="default"
            leftSection={<Icon path={isZoomed ? mdiMagnifyMinusOutline : mdiMagnifyPlusOutline} />}
            onClick={toggleZoom}
          >
            {isZoomed ? "Zoom out" : "Zoom in"}
          </Button>
          {otherPhoto && (
            <Button
              variant="default"
              leftSection={<Icon path={mdiSwapHorizontal} />}
              onClick={() => onSelect(otherPhoto)}
            >
              {otherPhoto.title}
            </Button>
          )}
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
