import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Page} from 'components/Screen/Page';
import {QueryContent} from 'scenes/shared/QueryContent';
import {useTokens} from 'theme';

import {Hero} from './hero';
import {SeasonList} from './season-list';
import {Shortcuts} from './shortcuts';
import {useStyles} from './styles';
import {useHomeViewModel} from './useHomeViewModel';

export function HomeScene(): ReactElement {
  const styles = useStyles();
  const {isLandscape} = useTokens();
  const viewModel = useHomeViewModel();
  return (
    <Page>
      <View style={styles.columns}>
        {isLandscape && (
          <View style={styles.heroColumn}>
            <Hero />
          </View>
        )}
        <View style={styles.mainColumn}>
          <ScrollView
            style={styles.scrollView}
            contentContainerStyle={styles.content}>
            <QueryContent query={viewModel.seasonsQuery}>
              {seasons => (
                <>
                  {!isLandscape && <Hero />}
                  <SeasonList
                    seasons={seasons}
                    onOpenSeason={viewModel.onOpenSeason}
                    onCreateSeason={viewModel.onCreateSeason}
                  />
                </>
              )}
            </QueryContent>
          </ScrollView>
          <Shortcuts
            onOpenPractice={viewModel.onOpenPractice}
            onOpenBackup={viewModel.onOpenBackup}
          />
        </View>
      </View>
    </Page>
  );
}
