import { useState, type ReactElement } from 'react';
import Toast from 'react-native-toast-message';
import { useAction } from '../../hooks/useAction';
import { useCountryCode } from '../../hooks/useCountryCode';
import { useStoreDispatch } from '../../store/hooks';
import { updateUser } from '../../store/session/userThunks';
import { getCountryName } from '../../utils/region/countries';
import { ListRow } from '../common';
import { CountrySheet } from './CountrySheet';

/** Saves at once, so that the phone number beside it is read in the new country. */
export function HomeCountryRow(): ReactElement {
  const dispatch = useStoreDispatch();
  const countryCode = useCountryCode();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saving = useAction(async (selectedCode: string) => {
    setIsSheetOpen(false);
    await dispatch(updateUser({ countryCode: selectedCode }));
    Toast.show({ type: 'success', text1: 'Home country saved' });
  });
  const countryName = countryCode === null ? 'Not set' : getCountryName(countryCode);

  return (
    <>
      <ListRow
        icon="public"
        title="Home country"
        subtitle={saving.isRunning ? 'Saving…' : countryName}
        isDisabled={saving.isRunning}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CountrySheet
          selectedCode={countryCode}
          onSelect={saving.runAction}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
