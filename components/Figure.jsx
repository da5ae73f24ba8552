import { Fragment } from 'react';
import { AppText } from './AppText.jsx';

/** Large dark numbers with smaller grey units. `parts` is a list of `{ value, unit }`. */
export function Figure({ parts, variant = 'figure' }) {
  return (
    <AppText variant={variant}>
      {parts.map(({ value, unit }, index) => (
        <Fragment key={unit}>
          {index > 0 && ' '}
          {value}
          <AppText variant="unit" tone="muted">
            {` ${unit}`}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
