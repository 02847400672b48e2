import styled from 'styled-components/native';

import { rules } from '../../catalog/rules';
import {
  AppText,
  Chip,
  Column,
  EdgeToEdgeRow,
  Footer,
  IconButton,
  InlineError,
  Row,
  TextBox,
} from '../../components';
import { SCREEN_GUTTER } from '../../theme';

const { maxMessageLength } = rules.tutor;

type ComposerProps = {
  draft: string;
  placeholder: string;
  suggestions: string[];
  canSend: boolean;
  onDraftChange: (draft: string) => void;
  onSend: (message: string) => void;
};

export function Composer({
  draft,
  placeholder,
  suggestions,
  canSend,
  onDraftChange,
  onSend,
}: ComposerProps) {
  const message = draft.trim();
  const excessLength = message.length - maxMessageLength;
  const isSendable = canSend && message !== '' && excessLength <= 0;
  return (
    <>
      {canSend && draft === '' && suggestions.length > 0 && (
        <AccessoryArea>
          <EdgeToEdgeRow>
            {suggestions.map(suggestion => (
              <Chip
                key={suggestion}
                $tint="surface"
                onPress={() => onSend(suggestion)}
              >
                <AppText isBold color="primaryText">
                  {suggestion}
                </AppText>
              </Chip>
            ))}
          </EdgeToEdgeRow>
        </AccessoryArea>
      )}
      {excessLength > 0 && (
        <AccessoryArea>
          <InlineError
            message={`Too long. Please use ${maxMessageLength} characters or fewer.`}
          />
        </AccessoryArea>
      )}
      <Footer>
        <InputRow $gap={12} $align="flex-end">
          <Column $grow>
            <TextBox
              isRound
              multiline
              aria-label="Ask about this question"
              placeholder={placeholder}
              returnKeyType="send"
              submitBehavior="submit"
              hasError={excessLength > 0}
              value={draft}
              onChangeText={onDraftChange}
              onSubmitEditing={() => isSendable && onSend(message)}
            />
          </Column>
          <IconButton
            icon="send"
            label="Send"
            size={52}
            color="textInverse"
            fill="primary"
            isDisabled={!isSendable}
            onPress={() => onSend(message)}
          />
        </InputRow>
      </Footer>
    </>
  );
}

const AccessoryArea = styled.View`
  padding: 8px ${SCREEN_GUTTER}px;
`;

const InputRow = styled(Row)`
  flex: 1;
`;
