import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { Photo } from "../domain/session";
import { QUERY_KEYS } from "./queryKeys";
import { useIsConnected } from "./useIsConnected";
import { useRuntime } from "./useRuntime";

export function usePhotoUri(photo: Photo): UseQueryResult<string> {
  const { photoService } = useRuntime();
  // Part of the key, so that a download that failed offline is repeated on reconnection.
  const canDownload = useIsConnected() && photo.localPath === null;
  return useQuery({
    queryKey: [...QUERY_KEYS.remote, "photo", photo.id, photo.localPath, canDownload],
    queryFn: () => photoService.getDisplayUri(photo),
  });
}
