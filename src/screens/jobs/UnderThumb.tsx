import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ThumbCaption, type StripItem } from '@/src/components/PhotoThumb';
import { Touchable } from '@/src/components/Touchable';
import { colors } from '@/src/config/theme';
import { usePhotoActions } from '@/src/hooks/usePhotoActions';

/** A thumbnail's caption and buttons. They stand under it, so that a tap anywhere on the photo opens it. */
export function UnderThumb(item: StripItem) {
  const { photo, name } = item;
  const { retry, confirmDelete } = usePhotoActions();
  return (
    <View style={styles.row}>
      {photo.state === 'failed' ? (
        <Touchable aria-label={`Retry ${name}`} onPress={() => retry(photo)} style={styles.retry}>
          <AppText kind="label" color={colors.dangerText}>
            Retry
          </AppText>
        </Touchable>
      ) : (
        <ThumbCaption {...item} />
      )}
      <Touchable aria-label={`Delete ${name}`} onPress={() => confirmDelete(photo, name)}>
        <Icon name="trash-outline" color={colors.secondary} size={18} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  retry: { flexShrink: 1 },
});
