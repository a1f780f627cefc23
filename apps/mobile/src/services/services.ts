import { type Servers, createRiverClient, createServers } from '@river-length/client';
import { createContext, useContext } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { type Draft, createDraftStore } from '../features/draft/draftStore';
import { serverUrls } from '../platform/serverUrls';
import { createCacheStorage } from '../storage/cacheStorage';

export interface Services {
  servers: Servers;
  draft: StoreApi<Draft>;
}

export function createServices(): Services {
  const servers = createServers({ urls: serverUrls(), fetch: (url, init) => fetch(url, init) });
  return {
    servers,
    draft: createDraftStore(createRiverClient({ backend: servers, storage: createCacheStorage() })),
  };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useContext(ServicesContext) as Services;
}

export function useDraft(): Draft {
  return useStore(useServices().draft);
}
