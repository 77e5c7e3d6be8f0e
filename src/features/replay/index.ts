export { deleteReplayFiles } from './api/replayFiles';
export { ComparePlayer } from './components/ComparePlayer';
export { EvidenceFrame } from './components/EvidenceFrame';
export { ReplayPlayer, type ReplayPlayerHandle } from './components/ReplayPlayer';
export type { ReplayClip } from './domain/replayClip';
