import type { ComponentProps } from 'react';
import { AppText } from './AppText';
import { Column } from './layout';

interface TitleBlockProps extends Pick<ComponentProps<typeof Column>, 'isFlexible' | 'style'> {
  title: string;
  detail?: string;
}

export function TitleBlock({ title, detail, ...columnProps }: TitleBlockProps) {
  return (
    <Column gap={2} {...columnProps}>
      <AppText variant="row">{title}</AppText>
      {!!detail && (
        <AppText variant="detail" color="muted">
          {detail}
        </AppText>
      )}
    </Column>
  );
}
