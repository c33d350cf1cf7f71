/** The files of one build, by address. */
export interface AppFiles {
  page: { url: string; revision: string };
  /** What the journal opens with. A signed-in page has fetched all of these already. */
  first: string[];
  /** What screens load when they need it. It is fetched ahead while the network is idle. */
  later: string[];
  /** Too large to fetch ahead. It is kept once it has been used. */
  whenUsed: string[];
}
