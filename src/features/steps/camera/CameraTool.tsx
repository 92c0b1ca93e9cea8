import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { useAppNavigation } from "../../../navigation/routes";
import { Card } from "../../../shared/components";
import { LENSES, type Lens } from "../../../shared/domain/enums";
import { PermissionBanner } from "../PermissionBanner";
import type { StepToolProps } from "../stepToolProps";
import { usePermission } from "../usePermission";
import { useCameraToolStyles } from "./cameraToolStyles";
import { LensColumn } from "./LensColumn";

export function CameraTool({ session, buffer }: StepToolProps<"camera">): ReactNode {
  const styles = useCameraToolStyles();
  const navigation = useAppNavigation();
  const permission = usePermission("camera", buffer);

  async function openViewfinder(lens: Lens): Promise<void> {
    if ((await permission.requestAccess()) && navigation.isFocused()) {
      Keyboard.dismiss();
      navigation.navigate("Viewfinder", { sessionId: session.id, lens });
    }
  }

  return (
    <>
      <PermissionBanner permission={permission} />
      <Card style={styles.card}>
        {LENSES.map((lens) => (
          <LensColumn
            key={lens}
            session={session}
            lens={lens}
            isDisabled={permission.status === "blocked"}
            onOpenViewfinder={() => openViewfinder(lens)}
          />
        ))}
      </Card>
    </>
  );
}
