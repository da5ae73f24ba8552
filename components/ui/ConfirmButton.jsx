import { useHasWaited } from '../../hooks/useHasWaited.js';
import { Button } from './Button.jsx';

const READING_MS = 1000;

/** It may slide in under a finger, so it does nothing until there has been time to read the question. */
export function ConfirmButton({ disabled, ...button }) {
  const isReady = useHasWaited(READING_MS);
  return <Button {...button} disabled={disabled || !isReady} />;
}
