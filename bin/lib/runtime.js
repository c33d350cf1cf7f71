// How Node is set up for a server. Tests and benchmarks start theirs the same way.

export const SERVER_ENVIRONMENT = {
  // One upload's chunks, each waiting for the disk, would take all four of Node's usual threads.
  UV_THREADPOOL_SIZE: '16',
  // Left to itself, glibc keeps the largest photo or import that each of those threads has held.
  MALLOC_MMAP_THRESHOLD_: String(512 * 1024),
};

// On a machine with much memory, V8 would let several hundred megabytes of garbage pile up.
// These make it collect sooner. Neither limits what the server may hold.
export const SERVER_FLAGS = ['--max-semi-space-size=16', '--heap-growing-percent=50'];
