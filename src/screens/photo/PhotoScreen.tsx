import { useState, type ReactElement } from 'react';
import { Button, Screen } from '../../components/common';
import { DraftPhoto } from '../../components/photo/DraftPhoto';
import { IncludePhotoNotice } from '../../components/photo/IncludePhotoNotice';
import { PhotoCamera } from '../../components/photo/PhotoCamera';
import { SavedPhoto } from '../../components/photo/SavedPhoto';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import {
  draftDiscarded,
  photoCaptured,
  selectPhoto,
  selectPhotoDraft,
} from '../../store/photo/photoSlice';
import { refreshPhoto } from '../../store/photo/photoThunks';

export function PhotoScreen(): ReactElement {
  const dispatch = useStoreDispatch();
  const photo = useStoreSelector(selectPhoto);
  const draft = useStoreSelector(selectPhotoDraft);
  const [isReplacing, setIsReplacing] = useState(false);
  useRefreshOnFocus(refreshPhoto);

  function showViewfinder(): void {
    setIsReplacing(true);
    dispatch(draftDiscarded());
  }

  function showDraft(uri: string): void {
    dispatch(photoCaptured({ uri, takenAtMs: Date.now() }));
    setIsReplacing(false);
  }

  function renderContent(): ReactElement {
    if (draft) {
      return <DraftPhoto draft={draft} onRetake={showViewfinder} />;
    }
    if (photo && !isReplacing) {
      return <SavedPhoto photo={photo} onReplace={showViewfinder} />;
    }
    return <PhotoCamera onCapture={showDraft} />;
  }

  const cancelButton = (
    <Button label="Cancel" variant="ghost" onPress={() => setIsReplacing(false)} />
  );

  return (
    <Screen title="Photo" headerAction={photo && isReplacing ? cancelButton : undefined}>
      <IncludePhotoNotice />
      {renderContent()}
    </Screen>
  );
}
