import {QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type FC,
  type PropsWithChildren,
} from 'react';
import type {Services} from '../services/Services';
import {createRuntime, type Runtime} from '../sync/createRuntime';
import type {Unsubscribe} from '../types/Unsubscribe';

const RuntimeContext = createContext<Runtime | null>(null);

/** Renders its children once the phone's stored data is loaded. */
export const RuntimeProvider: FC<PropsWithChildren<{services: Services}>> = ({
  services,
  children,
}) => {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    const nextRuntime = createRuntime(services);
    let isMounted = true;
    let stop: Unsubscribe | undefined;
    nextRuntime.hydrate().then(() => {
      if (isMounted) {
        stop = nextRuntime.start();
        setRuntime(nextRuntime);
      }
    });
    return () => {
      isMounted = false;
      stop?.();
    };
  }, [services]);

  return (
    runtime && (
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          {children}
        </QueryClientProvider>
      </RuntimeContext>
    )
  );
};

export const useRuntime = (): Runtime => {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeProvider');
  }
  return runtime;
};
