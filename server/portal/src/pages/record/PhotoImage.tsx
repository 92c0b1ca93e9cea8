import { mdiImageBrokenVariant } from "@mdi/js";
import { useState, type ReactNode } from "react";
import { Icon } from "../../components/Icon.tsx";
import classes from "./Photos.module.css";

export interface PhotoReference {
  sessionId: string;
  photoId: string;
  title: string;
}

export function PhotoPlaceholder({ icon, text }: { icon: string; text: string }): ReactNode {
  return (
    <span className={classes.placeholder}>
      <Icon path={icon} size={24} />
      {text}
    </span>
  );
}

export function PhotoImage({ photo, variant }: { photo: PhotoReference; variant: "thumbnail" | "full" }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <PhotoPlaceholder icon={mdiImageBrokenVariant} text="Not loaded. Reload to retry." />;
  return (
    <img
      className={classes[variant]}
      src={`/portal/api/evaluations/${photo.sessionId}/photos/${photo.photoId}/${variant}`}
      alt={`${photo.title} photo`}
      onError={() => setHasFailed(true)}
    />
  );
}
