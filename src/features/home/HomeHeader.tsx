import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { AppText, Card, Icon, IconTile, ScreenHeader, type IconName } from "../../shared/components";
import type { SessionCounts } from "../../shared/domain/session";
import { countSessionsOfDay } from "../../shared/domain/sessionProgress";
import { useCurrentTimestamp } from "../../shared/hooks/useCurrentTimestamp";
import { usePairing } from "../../shared/hooks/usePairing";
import { useRemoteSessions } from "../../shared/hooks/useRemoteSessions";
import { useTheme, type Tone } from "../../shared/theme";
import { useHomeStyles } from "./homeStyles";

// The header does not scroll, so larger text would leave no room for the list.
const MAX_FONT_MULTIPLIER = 1.3;

interface CounterProps {
  icon: IconName;
  tone: Tone;
  count: number;
  label: string;
}

function Counter({ icon, tone, count, label }: CounterProps): ReactNode {
  const styles = useHomeStyles();
  return (
    <Card accessible role="group" aria-label={`${count} ${label}`} style={styles.counter}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.fill}>
        <AppText isTabular variant="title" maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
          {count}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_MULTIPLIER}>
          {label}
        </AppText>
      </View>
    </Card>
  );
}

function Counters({ counts: { todayCount, unsyncedCount } }: { counts: SessionCounts }): ReactNode {
  const { t } = useTranslation();
  const styles = useHomeStyles();
  const { timeZone } = usePairing();
  const remoteTodayCount = countSessionsOfDay(useRemoteSessions().sessions, useCurrentTimestamp(), timeZone);
  const isFullySynced = unsyncedCount === 0;
  return (
    <View style={styles.counters}>
      <Counter
        icon="assignment-turned-in"
        tone="success"
        count={todayCount + remoteTodayCount}
        label={t("home.today")}
      />
      <Counter
        icon={isFullySynced ? "cloud-done" : "cloud-upload"}
        tone={isFullySynced ? "success" : "warning"}
        count={unsyncedCount}
        label={t("home.unsynced")}
      />
    </View>
  );
}

/** The counters are left out when `counts` is undefined. */
export function HomeHeader({ counts }: { counts: SessionCounts | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useHomeStyles();
  const { sizes } = useTheme();
  const navigation = useAppNavigation();
  const { storeName, technicianName } = usePairing();
  const textProps = { color: "onHeader", numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_MULTIPLIER } as const;

  const identity = (
    <View style={styles.identity}>
      <AppText {...textProps} role="heading" variant="title">
        {storeName}
      </AppText>
      <View style={styles.technician}>
        <Icon name="person-outline" size={sizes.iconMedium} color="onHeader" />
        <AppText {...textProps} style={styles.fill}>
          {technicianName}
        </AppText>
      </View>
    </View>
  );
  return (
    <ScreenHeader
      content={identity}
      rightAction={{ icon: "menu", label: t("menu.title"), onPress: () => navigation.navigate("Menu") }}
      overlap={counts && <Counters counts={counts} />}
    />
  );
}
