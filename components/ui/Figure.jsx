import { Fragment } from 'react';
import { AppText } from './AppText.jsx';

/** Large dark numbers with smaller grey units. `quantities` is a list of `{ value, unit }`. */
export function Figure({ quantities, variant = 'figure' }) {
  return (
    <AppText variant={variant}>
      {quantities.map(({ value, unit }, index) => (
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
