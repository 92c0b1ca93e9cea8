import { useLayoutEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FooterPlacementContext } from "../shared/components/Footer";
import { usePreferences } from "../shared/hooks/usePreferences";

/** Applies the language and the footer placement to every screen. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { i18n } = useTranslation();
  const { language, areControlsAtTop } = usePreferences();

  useLayoutEffect(() => {
    if (i18n.language !== language) {
      void i18n.changeLanguage(language);
    }
  }, [i18n, language]);

  return <FooterPlacementContext value={areControlsAtTop ? "top" : "bottom"}>{children}</FooterPlacementContext>;
}
