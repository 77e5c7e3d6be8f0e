package motion

import (
	"cmp"
	"slices"
	"sort"

	"gonum.org/v1/gonum/stat"
)

// window is a run of frames in time order. It is never empty.
type window []*frame

func (w window) startMs() int {
	return w[0].timeMs
}

func (w window) endMs() int {
	return w.last().timeMs
}

func (w window) last() *frame {
	return w[len(w)-1]
}

// slice returns the frames from startMs to endMs inclusive, or the nearest frame when there is none.
func (w window) slice(startMs, endMs int) window {
	first := sort.Search(len(w)-1, func(index int) bool { return w[index].timeMs >= startMs })
	end := sort.Search(len(w), func(index int) bool { return w[index].timeMs > endMs })
	return w[first:max(end, first+1)]
}

// sliceAround returns the frames within radiusMs of timeMs.
func (w window) sliceAround(timeMs, radiusMs int) window {
	return w.slice(timeMs-radiusMs, timeMs+radiusMs)
}

func (w window) findMax(read signal) *frame {
	return slices.MaxFunc(w, read.compareFrames)
}

func (w window) findMin(read signal) *frame {
	return slices.MinFunc(w, read.compareFrames)
}

func (w window) findMedian(read signal) *frame {
	return slices.SortedFunc(slices.Values(w), read.compareFrames)[len(w)/2]
}

// findFirst returns the first frame that matches, or nil.
func (w window) findFirst(matches func(*frame) bool) *frame {
	if index := slices.IndexFunc(w, matches); index >= 0 {
		return w[index]
	}
	return nil
}

// findLast returns the last frame that matches, or nil.
func (w window) findLast(matches func(*frame) bool) *frame {
	for _, f := range slices.Backward(w) {
		if matches(f) {
			return f
		}
	}
	return nil
}

func (w window) max(read signal) float64 {
	return read(w.findMax(read))
}

func (w window) min(read signal) float64 {
	return read(w.findMin(read))
}

func (w window) median(read signal) float64 {
	return w.quantile(0.5, read)
}

func (w window) quantile(fraction float64, read signal) float64 {
	values := make([]float64, len(w))
	for index, f := range w {
		values[index] = read(f)
	}
	slices.Sort(values)
	return stat.Quantile(fraction, stat.Empirical, values, nil)
}

// fraction returns the share of the frames that match.
func (w window) fraction(matches func(*frame) bool) float64 {
	return float64(len(w.filter(matches))) / float64(len(w))
}

// filter returns the frames that match. It may return none.
func (w window) filter(matches func(*frame) bool) []*frame {
	return slices.DeleteFunc(slices.Clone(w), func(f *frame) bool { return !matches(f) })
}

// bridgeDips returns read with each dip of up to durationMs filled. Peaks and slopes are unchanged.
func (w window) bridgeDips(read signal, durationMs int) signal {
	return func(f *frame) float64 {
		return min(w.slice(f.timeMs-durationMs, f.timeMs).max(read), w.slice(f.timeMs, f.timeMs+durationMs).max(read))
	}
}

func (read signal) compareFrames(first, second *frame) int {
	return cmp.Compare(read(first), read(second))
}
