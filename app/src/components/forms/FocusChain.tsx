import { pull } from 'es-toolkit';
import { createContext, useContext, useEffect, useState, type ReactNode, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';

type Link = RefObject<TextInput | null>;

const ChainContext = createContext<Link[]>([]);

/** The typed fields of one screen or sheet, in the order in which they appeared. */
export function FocusChain({ children }: { children: ReactNode }) {
  const [links] = useState<Link[]>([]);
  return <ChainContext value={links}>{children}</ChainContext>;
}

/** Joins the chain, and returns a function that moves on to the next field. */
export function useFocusNext(input: Link) {
  const links = useContext(ChainContext);
  useEffect(() => {
    links.push(input);
    return () => void pull(links, [input]);
  }, [links, input]);
  return () => {
    const next = links[links.indexOf(input) + 1];
    if (next) next.current?.focus();
    else if (Platform.OS !== 'web') input.current?.blur();
  };
}
