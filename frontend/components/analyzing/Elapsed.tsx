import { useEffect, useState, type ReactElement } from 'react';
import { Text } from '@/components/ui';

const SLOW_AFTER_SECONDS = 15;

export function Elapsed(): ReactElement {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const started = Date.now();
    const timer = setInterval(() => setSeconds(Math.round((Date.now() - started) / 1000)), 1000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="small" tone="on-primary-muted" className="text-center">
      {seconds} s{seconds >= SLOW_AFTER_SECONDS && ' · slower than usual'}
    </Text>
  );
}
