import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOffline } from '@/sync/connectivity';
import { GUTTER, SPACE } from '@/theme/metrics';
import { Banner } from '../Banner';
import { Column, Row } from '../Flex';
import { ContentColumn } from '../screen/ContentColumn';
import { Screen } from '../screen/Screen';
import { BackButton } from '../screen/TopBar';
import { SearchField } from '../TextField';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen>
      <ContentColumn>
        <Row style={styles.bar}>
          <BackButton hasText={false} />
          <Column fill>
            <SearchField
              label={t('common.actions.search')}
              placeholder={t('search.placeholder')}
              value={searchText}
              onChangeText={setSearchText}
              autoFocus
            />
          </Column>
        </Row>
      </ContentColumn>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.results}
      >
        <ContentColumn>
          {isOffline && (
            <Banner
              icon="cloud-offline-outline"
              title={t('common.offline.title')}
              message={t('search.offline')}
              style={styles.banner}
            />
          )}
          <SearchResults searchText={searchText} />
        </ContentColumn>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: SPACE.sm, paddingRight: GUTTER, paddingVertical: SPACE.sm },
  results: { paddingBottom: SPACE.xl },
  banner: { marginHorizontal: GUTTER, marginTop: SPACE.xs },
});
