import type { ReactNode } from "react";
import type { ScreenProps } from "../../navigation/routes";
import { BackHeader, ErrorState, LoadingState, PhotoViewer, Screen } from "../../shared/components";
import { useGoBack } from "../../shared/hooks/useGoBack";
import { usePhotoUri } from "../../shared/hooks/usePhotoUri";

export function PhotoScreen({ route }: ScreenProps<"Photo">): ReactNode {
  const { photo, title } = route.params;
  const goBack = useGoBack();
  const { data: uri, isPending, refetch } = usePhotoUri(photo);
  if (uri === undefined) {
    return (
      <Screen header={<BackHeader variant="close" title={title} />}>
        {isPending ? <LoadingState /> : <ErrorState onRetry={() => void refetch()} />}
      </Screen>
    );
  }
  return <PhotoViewer uri={uri} title={title} onClose={goBack} />;
}
