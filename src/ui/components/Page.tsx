import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { space } from '../tokens';
import { Hero } from './Hero';
import { PageFooter } from './PageFooter';
import { Screen } from './Screen';
import { TitleBar, type TitleBarProps } from './TitleBar';

type Props = (TitleBarProps | { hero: ReactNode }) & {
  /** The main action, kept in view above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The usual screen: a title bar or a hero, a scrolling column and a footer. */
export function Page({ footer, children, ...head }: Props): ReactNode {
  return (
    <Screen
      top={'hero' in head ? 'hero' : 'page'}
      footer={footer ? <PageFooter>{footer}</PageFooter> : null}
    >
      {'title' in head && <TitleBar {...head} />}
      <ScrollView keyboardShouldPersistTaps="handled">
        {'hero' in head && <Hero>{head.hero}</Hero>}
        <View
          style={[
            layout.column,
            styles.content,
            'hero' in head && styles.underHero,
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.xl },
  underHero: { paddingTop: space.md },
});
