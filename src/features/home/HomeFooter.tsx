import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "../../navigation/routes";
import { Button, Footer } from "../../shared/components";
import type { Session } from "../../shared/domain/session";
import { usePairing } from "../../shared/hooks/usePairing";
import { resumeSession } from "./resumeSession";

export function HomeFooter({ openSession }: { openSession: Session | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isRevoked } = usePairing();

  if (openSession !== null) {
    return (
      <Footer>
        <Button
          icon="play-arrow"
          label={t("home.resumeEvaluation")}
          onPress={() => resumeSession(navigation, openSession)}
        />
      </Footer>
    );
  }
  return (
    <Footer hint={isRevoked ? t("home.revokedHint") : undefined}>
      <Button
        icon="add"
        label={t("home.newEvaluation")}
        isDisabled={isRevoked}
        onPress={() => navigation.navigate("NewSession")}
      />
    </Footer>
  );
}
