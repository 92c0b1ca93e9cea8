import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation/routes";
import { AppText, Card, Icon, IconTile, ScreenHeader, type IconName } from "../../shared/components";
import type { SessionCounts } from "../../shared/domain/session";
import { countAllUnsynced, countSessionsOfDay } from "../../shared/domain/sessionProgress";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import { useCurrentTimestamp } from "../../shared/hooks/useCurrentTimestamp";
import { usePairing } from "../../shared/hooks/usePairing";
import { useRemoteSessions } from "../../shared/hooks/useRemoteSessions";
import { useTheme, type Tone } from "../../shared/theme";
import { useHomeStyles } from "./homeStyles";

interface CounterProps {
  icon: IconName;
  tone: Tone;
  count: number | undefined;
  label: string;
}

function Counter({ icon, tone, count, label }: CounterProps): ReactNode {
  const styles = useHomeStyles();
  const { isNarrow } = useCompactLayout();
  const { sizes } = useTheme();
  const countText = count ?? "–";
  const groupProps = { accessible: true, role: "group", "aria-label": `${countText} ${label}` } as const;
  const figure = (
    <AppText isTabular variant="title">
      {countText}
    </AppText>
  );
  const caption = (
    <AppText variant="caption" color="textSecondary">
      {label}
    </AppText>
  );

  if (isNarrow) {
    return (
      <Card {...groupProps} style={styles.narrowCounter}>
        <View style={styles.narrowCount}>
          <Icon name={icon} size={sizes.iconMedium} color={tone} />
          {figure}
        </View>
        {caption}
      </Card>
    );
  }
  return (
    <Card {...groupProps} style={styles.counter}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.fill}>
        {figure}
        {caption}
      </View>
    </Card>
  );
}

function Counters({ counts }: { counts: SessionCounts | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useHomeStyles();
  const { timeZone } = usePairing();
  const remoteTodayCount = countSessionsOfDay(useRemoteSessions().sessions, useCurrentTimestamp(), timeZone);
  const unsyncedCount = counts && countAllUnsynced(counts);
  const isQueueEmpty = unsyncedCount === 0;
  const queueTone = isQueueEmpty ? "success" : "warning";
  return (
    <View style={styles.counters}>
      <Counter
        icon="assignment-turned-in"
        tone="success"
        count={counts && counts.todayCount + remoteTodayCount}
        label={t("home.today")}
      />
      <Counter
        icon={isQueueEmpty ? "cloud-done" : "cloud-upload"}
        tone={counts ? queueTone : "neutral"}
        count={unsyncedCount}
        label={t("home.unsynced")}
      />
    </View>
  );
}

interface HomeHeaderProps {
  /** While undefined, the counters show a dash, so that the header keeps its height. */
  counts: SessionCounts | undefined;
  hasCounters: boolean;
}

export function HomeHeader({ counts, hasCounters }: HomeHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useHomeStyles();
  const { sizes } = useTheme();
  const { isNarrow } = useCompactLayout();
  const navigation = useAppNavigation();
  const { storeName, technicianName } = usePairing();

  const identity = (
    <View style={styles.identity}>
      <AppText color="onHeader" numberOfLines={1} role="heading" variant={isNarrow ? "heading" : "title"}>
        {storeName}
      </AppText>
      <View style={styles.technician}>
        <Icon name="person-outline" size={sizes.iconMedium} color="onHeader" />
        <AppText color="onHeader" numberOfLines={1} style={styles.fill}>
          {technicianName}
        </AppText>
      </View>
    </View>
  );
  return (
    <ScreenHeader
      content={identity}
      rightAction={{ icon: "menu", label: t("menu.title"), onPress: () => navigation.navigate("Menu") }}
      overlap={hasCounters && <Counters counts={counts} />}
    />
  );
}
