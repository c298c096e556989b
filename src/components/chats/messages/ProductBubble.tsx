import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { ProductCard } from '@/domain/chats/product';
import { useFormatters } from '@/i18n/useFormatters';
import { openLink } from '@/lib/openLink';
import { RADIUS, SPACE } from '@/theme/metrics';
import { Column, Row } from '../../Flex';
import { Icon } from '../../Icon';
import { IconTile } from '../../Indicators';
import { Text } from '../../Text';
import type { BubblePlacement } from '../../thread/bubbleShape';
import { Touchable } from '../../Touchable';
import { CardBubble } from './CardBubble';

/** The icon under the picture shows while it loads, and when there is none. */
export function ProductImage({ imageUrl, size }: { imageUrl: string | null; size: number }) {
  return (
    <View aria-hidden style={styles.image}>
      <IconTile icon="pricetag-outline" size={size} />
      {imageUrl ? <Image source={imageUrl} recyclingKey={imageUrl} alt="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

export function ProductBubble({ product, placement }: { product: ProductCard; placement: BubblePlacement }) {
  const price = useFormatters().formatMoney(product.price, product.currency);
  return (
    <CardBubble placement={placement}>
      <Touchable
        role="link"
        label={`${product.name}, ${price}`}
        feedback="highlight"
        style={styles.card}
        onPress={() => openLink(product.url)}
      >
        <ProductImage imageUrl={product.imageUrl} size={72} />
        <Column fill gap={2}>
          <Text weight="semibold" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="label" numberOfLines={1}>
            {new URL(product.url).hostname}
          </Text>
          <Row gap={SPACE.sm}>
            <Text variant="figureLarge" fill>
              {price}
            </Text>
            <Icon name="open-outline" size={16} color="accentText" />
          </Row>
        </Column>
      </Touchable>
    </CardBubble>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: 6, paddingRight: SPACE.md },
  image: { borderRadius: RADIUS.md, overflow: 'hidden' },
});
