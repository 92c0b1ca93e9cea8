import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, IconButton, Screen, TextField } from "../../shared/components";
import { HomeFooter } from "./HomeFooter";
import { HomeHeader } from "./HomeHeader";
import { HomeNotices } from "./HomeNotices";
import { useHomeStyles } from "./homeStyles";
import { SessionHistory } from "./SessionHistory";
import { useOpenSession } from "./useOpenSession";
import { useResumePrompt } from "./useResumePrompt";
import { useSearchQuery } from "./useSearchQuery";
import { useSessionCounts } from "./useSessionCounts";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useHomeStyles();
  const counts = useSessionCounts();
  const openSession = useOpenSession();
  const [searchQuery, setSearchQuery] = useSearchQuery();
  const isSearching = searchQuery !== null;
  useResumePrompt(openSession);

  const heading = (
    <View style={styles.sectionHeading}>
      <AppText role="heading" variant="heading" style={styles.fill}>
        {t("home.recent")}
      </AppText>
      <IconButton icon="search" label={t("home.search")} onPress={() => setSearchQuery("")} />
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<HomeHeader counts={counts} hasCounters={!isSearching} />}
      footer={!isSearching && <HomeFooter openSession={openSession ?? null} />}
    >
      {isSearching && (
        <View style={styles.searchBar}>
          <TextField
            autoFocus
            isLabelHidden
            icon="search"
            label={t("home.search")}
            placeholder={t("home.searchPlaceholder")}
            value={searchQuery}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            onChangeText={setSearchQuery}
            trailing={<IconButton icon="close" label={t("home.closeSearch")} onPress={() => setSearchQuery(null)} />}
          />
        </View>
      )}
      <SessionHistory
        searchQuery={searchQuery ?? ""}
        openSessionId={openSession?.id}
        notices={!isSearching && counts && <HomeNotices counts={counts} openSession={openSession ?? null} />}
        heading={!isSearching && heading}
      />
    </Screen>
  );
}
