import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';

export function LoadFailure({ onRetry, onHome }) {
  return (
    <EmptyState icon="alert-circle" text="This could not be read from your phone." onHome={onHome}>
      <Button label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}
