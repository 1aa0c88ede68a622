import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderRules,
} from 'react-native-markdown-display';

import { AppText, TextSpan } from '@/components/ui/AppText';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { RaisedInitialText } from '@/components/ui/RaisedInitialText';
import { spacing } from '@/constants/layout';
import { fontFamilies, maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { useLinks } from '@/hooks/useLinks';

import { ArticleImage } from './ArticleImage';

// Articles are prose: an indented paragraph or a backtick stays ordinary text.
const parser = MarkdownIt({ typographer: true }).disable(['code', 'fence', 'backticks']);

function LinkSpan({ url, children }: PropsWithChildren<{ url: string }>): ReactElement {
  const { colors } = useTheme();
  const { openLink } = useLinks();

  return (
    <TextSpan
      role="link"
      onPress={() => openLink(url)}
      style={[styles.link, { color: colors.primary }]}
    >
      {children}
    </TextSpan>
  );
}

function Quotation({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.quotation, { borderColor: colors.primaryOutline }]}>{children}</View>;
}

function renderTextGroup(node: ASTNode, children: ReactNode[], parents: ASTNode[]): ReactElement {
  const [block] = parents;
  if (block?.type.startsWith('heading')) {
    return (
      <AppText
        key={node.key}
        role="heading"
        variant="barTitle"
        maxScale={maxTextScales.interface}
        style={styles.heading}
      >
        {children}
      </AppText>
    );
  }
  const [firstSpan] = node.children;
  const opensArticle = parents.at(-1)?.children[0]?.children[0] === node;
  if (opensArticle && firstSpan?.type === 'text') {
    return (
      <RaisedInitialText key={node.key} variant="article" text={firstSpan.content}>
        {children.slice(1)}
      </RaisedInitialText>
    );
  }
  return (
    <AppText key={node.key} variant="article">
      {children}
    </AppText>
  );
}

function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactElement {
  const firstNumber = Number(list?.attributes.start ?? 1);
  return (
    <View key={node.key} style={styles.listItem}>
      <AppText variant="article" color="rubric">
        {list?.type === 'ordered_list' ? `${firstNumber + node.index}.` : '•'}
      </AppText>
      <View style={styles.listItemContent}>{children}</View>
    </View>
  );
}

function renderBlock(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <View key={node.key} style={node.type === 'body' && styles.body}>
      {children}
    </View>
  );
}

// The library's own rules use fixed colours and sizes, which would ignore the theme and font scale.
const rules: RenderRules = {
  body: renderBlock,
  paragraph: renderBlock,
  heading1: renderBlock,
  heading2: renderBlock,
  heading3: renderBlock,
  heading4: renderBlock,
  heading5: renderBlock,
  heading6: renderBlock,
  blocklink: renderBlock,
  textgroup: renderTextGroup,
  list_item: renderListItem,
  text: (node) => node.content,
  softbreak: () => '\n',
  // The parser ends the text group at a hard break, which already starts a new line.
  hardbreak: () => null,
  strong: (node, children) => (
    <TextSpan key={node.key} style={styles.strong}>
      {children}
    </TextSpan>
  ),
  em: (node, children) => (
    <TextSpan key={node.key} style={styles.emphasis}>
      {children}
    </TextSpan>
  ),
  link: (node, children) => (
    <LinkSpan key={node.key} url={node.attributes.href}>
      {children}
    </LinkSpan>
  ),
  blockquote: (node, children) => <Quotation key={node.key}>{children}</Quotation>,
  hr: (node) => <OrnamentDivider key={node.key} />,
  image: (node) => (
    <ArticleImage key={node.key} url={node.attributes.src} caption={node.attributes.alt} />
  ),
};

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  return (
    <Markdown markdownit={parser} rules={rules}>
      {markdown}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.card },
  heading: { marginTop: spacing.sm, marginBottom: -spacing.sm },
  strong: { fontFamily: fontFamilies.serifBold },
  emphasis: { fontFamily: fontFamilies.serifItalic },
  link: { textDecorationLine: 'underline' },
  quotation: { gap: spacing.sm, paddingLeft: spacing.lg, borderLeftWidth: 3 },
  listItem: { flexDirection: 'row', gap: spacing.md, paddingVertical: 2 },
  listItemContent: { flex: 1 },
});
