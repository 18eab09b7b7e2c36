import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';

interface CardProps {
  title?: string;
  children: ReactNode;
  className?: string;
}

/** A ruled card: a line is drawn between its direct children. */
export function Card({ title, children, className = '' }: CardProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-card border border-rule bg-surface ${className}`}>
      {title !== undefined && (
        <Text role="heading" variant="label" className="px-4 py-3">
          {title}
        </Text>
      )}
      {Children.toArray(children).map((child, index) => (
        <View
          key={(child as ReactElement).key ?? index}
          className={index > 0 || title !== undefined ? 'border-t border-rule' : ''}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

/** A row of a card. Its parts wrap onto a second line when the text is large. */
export function CardRow({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View
      className={`min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-2 ${className}`}
      {...props}
    />
  );
}
