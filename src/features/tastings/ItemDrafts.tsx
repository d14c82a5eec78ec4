import type { ReactNode } from 'react';
import { useSelectInView } from '../../services/journal/context';
import { draftsOf, newestDraftFirst } from '../../shared/domain/records/drafts';
import { cleanLine } from '../../shared/domain/text/clean';
import { dotted, startOf } from '../../shared/domain/text/format';
import { makeStyles } from '../../shared/theme/theme';
import { Badge } from '../../shared/ui/Badge';
import { Card } from '../../shared/ui/Card';
import { Row } from '../../shared/ui/Row';
import { spoken } from '../../shared/ui/spoken';
import { Text } from '../../shared/ui/Text';
import { draftContents } from './draftWords';
import { useResumeTasting } from './useOpenTasting';

/** The item's unsaved tastings, each a tap from being resumed. */
export function ItemDrafts({ itemId }: { itemId: string }): ReactNode {
  const styles = useStyles();
  const resume = useResumeTasting();
  const drafts = useSelectInView(state => state.drafts);
  return newestDraftFirst(drafts)
    .filter(draft => draft.itemId === itemId && draftsOf(drafts, draft)[0] === draft)
    .map(draft => {
      const title = draft.tastingId === null ? 'Unsaved tasting' : 'Unsaved edit';
      const contents = dotted(...draftContents(draft).map(part => cleanLine(startOf(part, 200))));
      return (
        <Card
          key={draft.id}
          label={spoken('Draft', title, contents)}
          onPress={() => resume(draft)}
          style={styles.draft}
        >
          <Row wrap spread>
            <Text variant="strong">{title}</Text>
            <Badge label="Draft" tone="warning" icon="pencil-outline" />
          </Row>
          {contents !== '' && (
            <Text variant="detail" ink="muted" numberOfLines={2}>
              {contents}
            </Text>
          )}
        </Card>
      );
    });
}

const useStyles = makeStyles(({ colors }) => ({
  draft: { gap: 4, borderStyle: 'dashed', borderColor: colors.outline },
}));
