import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  AppText,
  BackHeader,
  Button,
  Card,
  FieldLabel,
  Footer,
  IconTile,
  KeyValueCard,
  LanguageSwitch,
  Pill,
  Screen,
  SegmentedControl,
} from "../../shared/components";
import { formatStoreTime } from "../../shared/domain/storeTime";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import { useDevice } from "../../shared/hooks/useDevice";
import { usePairing } from "../../shared/hooks/usePairing";
import { usePreferences } from "../../shared/hooks/usePreferences";
import { useUnpairing } from "../../shared/hooks/useUnpairing";
import { useMenuStyles } from "./menuStyles";

const FOOTER_PLACEMENTS = ["bottom", "top"] as const;

function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useMenuStyles();
  const { isNarrow } = useCompactLayout();
  const { storeName, isRevoked } = usePairing();
  return (
    <Card style={styles.profile}>
      <IconTile isRound size={isNarrow ? undefined : "large"} icon="storefront" tone="success" />
      <View style={styles.profileText}>
        <AppText role="heading" variant="heading">
          {storeName}
        </AppText>
        {isRevoked ? (
          <Pill tone="danger" icon="link-off" label={t("menu.revoked")} />
        ) : (
          <Pill tone="success" icon="link" label={t("menu.active")} />
        )}
      </View>
    </Card>
  );
}

function PreferencesCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useMenuStyles();
  const { language, areControlsAtTop, updatePreferences } = usePreferences();
  return (
    <Card style={styles.preferences}>
      <View style={styles.field}>
        <FieldLabel label={t("common.language")} />
        <LanguageSwitch
          variant="card"
          value={language}
          onChange={(selectedLanguage) => updatePreferences({ language: selectedLanguage })}
        />
      </View>
      <View style={styles.field}>
        <FieldLabel label={t("menu.controls")} />
        <SegmentedControl
          label={t("menu.controls")}
          options={FOOTER_PLACEMENTS.map((value) => ({ value, label: t(`menu.controlsPlacement.${value}`) }))}
          value={areControlsAtTop ? "top" : "bottom"}
          onChange={(placement) => updatePreferences({ areControlsAtTop: placement === "top" })}
        />
      </View>
    </Card>
  );
}

export function MenuScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { technicianName, pairingKind, pairedAt, timeZone } = usePairing();
  const { systemInfo } = useDevice();
  const unpairDevice = useUnpairing();

  const footer = (
    <Footer hint={t("menu.unpairHint")}>
      <Button variant="danger" icon="link-off" label={t("menu.unpair")} onPress={unpairDevice} />
    </Footer>
  );
  return (
    <Screen header={<BackHeader title={t("menu.title")} />} footer={footer}>
      <ProfileCard />
      <PreferencesCard />
      <KeyValueCard
        entries={[
          { label: t("record.field.technician"), value: technicianName },
          { label: t("menu.pairedAs"), value: t(`menu.pairingKind.${pairingKind}`) },
          { label: t("menu.pairedOn"), value: formatStoreTime(pairedAt, "dateTime", timeZone, i18n.language) },
          { label: t("menu.appVersion"), value: systemInfo.appVersion },
        ]}
      />
    </Screen>
  );
}
