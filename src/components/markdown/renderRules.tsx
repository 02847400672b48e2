import { Fragment, type ComponentProps } from 'react';
import type {
  ASTNode,
  RenderFunction,
  RenderRules,
} from 'react-native-markdown-display';
import styled from 'styled-components/native';

import {
  radii,
  tones,
  type ColorName,
  type Spacing,
  type TextVariant,
} from '../../theme';
import { containsDevanagari } from '../../utils/text';
import { Callout } from '../ui/Callout';
import { Column } from '../ui/layout';
import { BulletItem, StepItem } from '../ui/ListItem';
import { getNodeText } from './astText';
import type { Run } from './fractions';
import { InlineText } from './InlineText';
import { Table, TableCell, TableRow } from './Table';
import {
  getCellVariant,
  getColumnLayout,
  getMinTableWidth,
} from './tableLayout';

type CalloutDetails = Omit<ComponentProps<typeof Callout>, 'children'> & {
  hindiTitle: string;
  textColor: ColorName;
};

const CALLOUTS: Record<string, CalloutDetails> = {
  EXAMPLE: {
    icon: 'pencil-ruler',
    title: 'Worked example',
    hindiTitle: 'हल किया उदाहरण',
    tone: { text: 'primaryText', tint: 'surface' },
    textColor: 'text',
  },
  WARNING: {
    icon: 'alert-outline',
    title: 'Watch out',
    hindiTitle: 'सावधान',
    tone: tones.warning,
    textColor: 'warningText',
  },
  TIP: {
    icon: 'lightbulb-on-outline',
    title: 'Olympiad tip',
    hindiTitle: 'ओलंपियाड सुझाव',
    tone: tones.success,
    textColor: 'text',
  },
};

export type MarkdownAppearance = {
  paragraphVariant: TextVariant;
  /** For lists, passages, and paragraphs that open with a bold label such as "Statement I:". */
  detailVariant: TextVariant;
  blockGap: Spacing;
};

function findAncestor(ancestors: ASTNode[], type: string): ASTNode | undefined {
  return ancestors.find(ancestor => ancestor.type === type);
}

function findCallout(node: ASTNode | undefined): CalloutDetails | undefined {
  return CALLOUTS[node?.attributes.callout];
}

function getVariant(
  textGroup: ASTNode,
  ancestors: ASTNode[],
  appearance: MarkdownAppearance,
): TextVariant {
  const table = findAncestor(ancestors, 'table');
  if (table) {
    return getCellVariant(table);
  }
  if (ancestors[0]?.type.startsWith('heading')) {
    return 'heading';
  }
  const isTopLevel =
    ancestors[1]?.type === 'body' && ancestors[0]?.type === 'paragraph';
  const hasLabel = textGroup.children.some(
    child => child.type === 'bold' && child.content.endsWith(':'),
  );
  return isTopLevel && !hasLabel
    ? appearance.paragraphVariant
    : appearance.detailVariant;
}

function getTextProps(
  textGroup: ASTNode,
  ancestors: ASTNode[],
  appearance: MarkdownAppearance,
) {
  return {
    variant: getVariant(textGroup, ancestors, appearance),
    color: findCallout(findAncestor(ancestors, 'blockquote'))?.textColor,
    isBold: ancestors[0]?.type === 'th',
  };
}

/** The "P." or "1." that opens a cell of a matching table. */
const ROW_LABEL_PATTERN = /^[P-S1-4]\.(?= )/;

/** A row label is set apart, so that "2. 18" does not read as a decimal. */
function listRuns(textGroup: ASTNode, [parent]: ASTNode[]): Run[] {
  return textGroup.children.flatMap<Run>(({ type, content }, index) => {
    if (type === 'bold') {
      return { text: content, isBold: true };
    }
    if (type === 'softbreak') {
      return { text: '\n' };
    }
    const isCellStart = index === 0 && parent?.type === 'td';
    const label = isCellStart && ROW_LABEL_PATTERN.exec(content)?.[0];
    return label
      ? [
          { text: `${label}\u00A0`, isBold: true, color: 'primaryText' },
          { text: content.slice(label.length) },
        ]
      : { text: content };
  });
}

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.key}>{children}</Fragment>
);

const renderHeading: RenderFunction = (node, children) => (
  <HeadingBlock key={node.key} accessible role="heading">
    {children}
  </HeadingBlock>
);

const renderList: RenderFunction = (node, children) => (
  <Column key={node.key} $gap={8}>
    {children}
  </Column>
);

const renderListItem: RenderFunction = (node, children, [list]) =>
  list?.type === 'ordered_list' ? (
    <StepItem
      key={node.key}
      number={Number(list.attributes.start ?? 1) + node.index}
    >
      {children}
    </StepItem>
  ) : (
    // A line such as "+ means ×" parses as a list item, so any marker but "-" is shown as written.
    <BulletItem
      key={node.key}
      marker={node.markup === '-' ? undefined : node.markup}
    >
      {children}
    </BulletItem>
  );

const renderBlockQuote: RenderFunction = (node, children) => {
  const callout = findCallout(node);
  if (!callout) {
    return (
      <Passage key={node.key} $gap={8}>
        {children}
      </Passage>
    );
  }
  const title = containsDevanagari(getNodeText(node))
    ? callout.hindiTitle
    : callout.title;
  return (
    <Callout
      key={node.key}
      icon={callout.icon}
      tone={callout.tone}
      title={title}
    >
      {children}
    </Callout>
  );
};

const renderCell: RenderFunction = (node, children, ancestors) => {
  const table = findAncestor(ancestors, 'table');
  return (
    <TableCell
      key={node.key}
      role={node.type === 'th' ? 'columnheader' : 'cell'}
      style={table && getColumnLayout(table, node.index)}
    >
      {children}
    </TableCell>
  );
};

export function createRenderRules(appearance: MarkdownAppearance): RenderRules {
  return {
    body: (node, children) => (
      <Column key={node.key} $gap={appearance.blockGap}>
        {children}
      </Column>
    ),
    paragraph: renderChildren,
    inline: () => null,
    textgroup: (node, _children, ancestors) => (
      <InlineText
        key={node.key}
        runs={listRuns(node, ancestors)}
        {...getTextProps(node, ancestors, appearance)}
      />
    ),
    // `textgroup` draws these three from its own children.
    text: () => null,
    bold: () => null,
    softbreak: () => null,
    hardbreak: () => null,
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    bullet_list: renderList,
    ordered_list: renderList,
    list_item: renderListItem,
    blockquote: renderBlockQuote,
    table: (node, children) => (
      <Table key={node.key} minWidth={getMinTableWidth(node)}>
        {children}
      </Table>
    ),
    thead: renderChildren,
    tbody: renderChildren,
    tr: (node, children, [section]) => (
      <TableRow key={node.key} role="row" $isHeader={section?.type === 'thead'}>
        {children}
      </TableRow>
    ),
    th: renderCell,
    td: renderCell,
  };
}

const HeadingBlock = styled.View`
  margin: 4px 0px -4px;
`;

const Passage = styled(Column)`
  padding: 12px 16px;
  border-radius: ${radii.tile}px;
  background-color: ${({ theme }) => theme.colors.primarySurface};
`;
