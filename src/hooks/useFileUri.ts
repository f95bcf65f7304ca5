import { useEffect, useState } from 'react';

import { useStore } from '@/src/context/StoreContext';
import { logAs } from '@/src/utils/log';

/** The address of a stored file: undefined at first, null while there is no such file. */
export function useFileUri(path: string): string | null | undefined {
  const { files, database } = useStore();
  const [uri, setUri] = useState<string | null>();

  useEffect(() => {
    let wanted = true;
    const look = async () => {
      const found = (await files.uriOf(path).catch(logAs('Finding a file'))) ?? null;
      if (wanted) setUri(found);
      if (found !== null) unsubscribe();
    };
    // A file that arrives later is always followed by a write.
    const unsubscribe = database.subscribe(look);
    void look();
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [database, files, path]);

  return uri;
}
