import { useState } from 'react';
import { ScrollView } from 'react-native';

import { partnerOf } from '@/core/matches';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { Card } from '@/src/components/Card';
import { stripItems } from '@/src/components/PhotoThumb';
import { Sheet } from '@/src/components/Sheet';
import { useStore } from '@/src/context/StoreContext';
import { useAttempt } from '@/src/hooks/useTask';
import { setMatch } from '@/src/services/photos/editPhoto';
import { nameAmong } from '@/src/services/photos/photos';
import type { Photo } from '@/src/types/rows';
import { PhotoGrid } from './PhotoGrid';

/** Names a photo's partner, and lets an After photo choose one. `photos` are all of the job's. */
export function MatchCard({ photo, photos }: { photo: Photo; photos: Photo[] }) {
  const store = useStore();
  const attempt = useAttempt('The match was not changed');
  const [isChoosing, setIsChoosing] = useState(false);
  const partner = partnerOf(photo, photos);
  const canChoose = photo.phase === 'after' && photos.some(({ phase }) => phase === 'before');
  if (!partner && !canChoose) return null;

  const close = () => setIsChoosing(false);
  const choose = (beforeId: string | null) => {
    close();
    void attempt(() => setMatch(store, photo, beforeId));
  };

  return (
    <Card>
      <AppText>{partner ? `Matched with ${nameAmong(partner, photos)}` : 'Not matched'}</AppText>
      {canChoose && (
        <Button label="Match Before" icon="link" look="secondary" onPress={() => setIsChoosing(true)} />
      )}
      {isChoosing && (
        <Sheet title="Which Before photo?" onClose={close}>
          <ScrollView>
            <PhotoGrid items={stripItems(photos, 'before')} onOpen={choose} />
          </ScrollView>
          <ButtonRow>
            {partner && <Button label="Clear match" look="quietDanger" onPress={() => choose(null)} />}
            <Button label="Cancel" look="secondary" onPress={close} />
          </ButtonRow>
        </Sheet>
      )}
    </Card>
  );
}
