import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, View } from "react-native";
import { EmptyState, ErrorState, LoadingState } from "../../shared/components";
import { useAnnouncement } from "../../shared/hooks/useAnnouncement";
import { useAsyncPress } from "../../shared/hooks/useAsyncPress";
import { useCompactLayout } from "../../shared/hooks/useCompactLayout";
import { useCurrentTimestamp } from "../../shared/hooks/useCurrentTimestamp";
import { useManualSync } from "../../shared/hooks/useManualSync";
import { useTheme } from "../../shared/theme";
import { useHomeStyles } from "./homeStyles";
import { RemoteListFooter } from "./RemoteListFooter";
import { SessionRow } from "./SessionRow";
import { useSessionList, type SessionList } from "./useSessionList";

interface SessionHistoryProps {
  searchQuery: string;
  /** Excluded from the list, because it has its own card. */
  openSessionId: string | undefined;
  notices: ReactNode;
  /** Shown above the rows when there are any. */
  heading: ReactNode;
}

function EmptyHistory({ list, searchQuery, openSessionId }: SessionHistoryProps & { list: SessionList }): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useCompactLayout();
  useAnnouncement(list.status === "success" && searchQuery !== "" ? t("home.noMatchTitle") : undefined);
  if (list.status === "pending") {
    return <LoadingState />;
  }
  if (list.status === "error") {
    return <ErrorState onRetry={list.reloadList} />;
  }
  if (searchQuery !== "") {
    return (
      <EmptyState illustration="noSearchMatch" title={t("home.noMatchTitle")} message={t("home.noMatchMessage")} />
    );
  }
  if (openSessionId !== undefined) {
    return (
      // On a short screen, the open session's card leaves no room for the illustration.
      <EmptyState
        illustration={isShort ? undefined : "noEvaluations"}
        title={t("home.noneFinishedTitle")}
        message={t("home.noneFinishedMessage")}
      />
    );
  }
  return <EmptyState illustration="noEvaluations" title={t("home.emptyTitle")} message={t("home.emptyMessage")} />;
}

export function SessionHistory(props: SessionHistoryProps): ReactElement {
  const styles = useHomeStyles();
  const { colors } = useTheme();
  const list = useSessionList(props.searchQuery);
  const currentTimestamp = useCurrentTimestamp();
  const { isPending: isRefreshing, handlePress: handleRefresh } = useAsyncPress(useManualSync());
  const sessions = list.sessions.filter(({ id }) => id !== props.openSessionId);
  const footer = list.remote && <RemoteListFooter remote={list.remote} />;
  const scrollProps = {
    keyboardShouldPersistTaps: "handled",
    keyboardDismissMode: "on-drag",
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
      />
    ),
  } as const;

  return (
    <View style={styles.list}>
      {sessions.length === 0 ? (
        // FlashList cannot stretch an empty component over the free height.
        <ScrollView {...scrollProps} contentContainerStyle={[styles.listContent, styles.emptyContent]}>
          {props.notices}
          <EmptyHistory {...props} list={list} />
          {footer}
        </ScrollView>
      ) : (
        <FlashList
          {...scrollProps}
          data={sessions}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SessionRow session={item} currentTimestamp={currentTimestamp} />}
          // By default the list would scroll a newly finished session out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.listContent}
          onEndReached={list.loadNextPage}
          ListHeaderComponent={
            <>
              {props.notices}
              {props.heading}
            </>
          }
          ListFooterComponent={footer}
        />
      )}
    </View>
  );
}
