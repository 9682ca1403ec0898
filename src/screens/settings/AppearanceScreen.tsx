import type { ReactElement } from 'react';
import { Footnote, ListGroup, RadioRow, Screen } from '../../components/common';
import { THEME_LABELS } from '../../components/settings/themeLabels';
import { ThemeThumbnail } from '../../components/settings/ThemeThumbnail';
import { showError } from '../../hooks/showError';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { selectThemePreference } from '../../store/preferences/preferencesSlice';
import { updatePreferences } from '../../store/settings/settingsThunks';
import type { ThemePreference } from '../../theme';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];

export function AppearanceScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const selectedTheme = useStoreSelector(selectThemePreference);
  const isNarrow = useIsNarrowWindow();

  return (
    <Screen title="Appearance">
      <ListGroup role="radiogroup" aria-label="Theme">
        {THEMES.map(theme => (
          <RadioRow
            key={theme}
            leading={!isNarrow && <ThemeThumbnail preference={theme} />}
            title={THEME_LABELS[theme].label}
            subtitle={THEME_LABELS[theme].description}
            isSelected={theme === selectedTheme}
            onPress={() => dispatch(updatePreferences({ theme })).catch(showError)}
          />
        ))}
      </ListGroup>
      <Footnote icon="format-size" text="Text size follows your phone’s display settings." />
    </Screen>
  );
}
