import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { getCountryName, searchCountries } from '../../utils/region/countries';
import { AppText, BottomSheet, RadioRow, TextField, useAnnouncement } from '../common';

const MAX_RESULT_COUNT = 4;
const NO_MATCH_MESSAGE = 'No country matches. Try its name in English.';

interface CountrySheetProps {
  selectedCode: string | null;
  onSelect: (countryCode: string) => void;
  onClose: () => void;
}

/** Mount it only while it is open, so that each opening starts with an empty search. */
export function CountrySheet({ selectedCode, onSelect, onClose }: CountrySheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const isBlank = query.trim() === '';
  const selectedCountries =
    selectedCode === null ? [] : [{ code: selectedCode, name: getCountryName(selectedCode) }];
  const countries = isBlank ? selectedCountries : searchCountries(query).slice(0, MAX_RESULT_COUNT);
  const hasNoMatch = countries.length === 0 && !isBlank;
  useAnnouncement(hasNoMatch ? NO_MATCH_MESSAGE : null);

  return (
    <BottomSheet isVisible title="Home country" onClose={onClose}>
      <TextField
        label="Search countries"
        icon="search"
        placeholder="Country name"
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <View role="radiogroup" aria-label="Countries" style={styles.results}>
        {countries.map(({ code, name }) => (
          <RadioRow
            key={code}
            title={name}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
            style={styles.row}
          />
        ))}
        {hasNoMatch && (
          <AppText color="textSecondary" align="center" style={styles.emptyText}>
            {NO_MATCH_MESSAGE}
          </AppText>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the search field still while the results change.
  results: { minHeight: MAX_RESULT_COUNT * sizes.control },
  row: { paddingHorizontal: spacing.xs },
  emptyText: { marginVertical: 'auto' },
});
