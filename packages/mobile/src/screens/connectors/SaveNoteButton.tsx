import { Button, Row } from '@courlis/ui';
import type { ReactNode } from 'react';
import type { NoteRequest } from '../../data/api/generated';
import { useSaveNoteAction } from './connectorActions';

export function SaveNoteButton(request: NoteRequest): ReactNode {
  const action = useSaveNoteAction(request);
  return (
    action && (
      <Row>
        <Button {...action} size="small" />
      </Row>
    )
  );
}
