import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';
import { colors, radii, spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function ShareableImage({
  uri,
  label,
}: {
  uri: string;
  label: string;
}): ReactElement {
  const { sharing } = useServices();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [isMissing, setIsMissing] = useState(false);
  const share = useAsyncAction(() => sharing.shareImage(uri));

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setIsMissing(true),
    );
  }, [uri]);

  if (isMissing) {
    return (
      <Banner
        kind="error"
        title="Could not open the image"
        message="Its file is missing or damaged."
      />
    );
  }
  return (
    <View style={styles.container}>
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{ uri }}
        resizeMode="contain"
        style={[styles.image, { aspectRatio }]}
      />
      {share.hasFailed && (
        <Banner
          kind="error"
          title="Could not share"
          message="The image is still here. Try again."
        />
      )}
      <Button
        variant="secondary"
        icon="share-outline"
        label="Share image"
        onPress={share.run}
        isBusy={share.isPending}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  image: {
    width: '100%',
    borderRadius: radii.md,
    backgroundColor: colors.well,
  },
});
