# Turns one spoken sentence into a character's. It is Praat's "Change gender" written out,
# so that the intonation changes in the same pass: a second pass would blur the words.
form Recast
  sentence file
  positive speakerHz
  positive pitchHz
  positive formants
  positive pace
  real melody
  real rise
endform

Read from file: file$
rate = Get sampling frequency
Override sampling frequency: rate * formants
sound = selected("Sound")
manipulation = To Manipulation: 0.01, 0.6 * speakerHz * formants, 1.9 * speakerHz * formants

contour = Extract pitch tier
points = Get number of points
mean = Get mean (points): 0, 0
last = Get time from index: points
Formula: "100 + max(-6, min(8, melody * 12 * log2(self / mean)))"
if rise > 0
  Formula: "self + (100 + rise - self) * max(0, 1 - (last - x) / 0.25)"
endif
Formula: "pitchHz * 2 ^ ((self - 100) / 12)"
plusObject: manipulation
Replace pitch tier

Create DurationTier: "pace", 0, last
Add point: 0, formants / pace
plusObject: manipulation
Replace duration tier

selectObject: manipulation
Get resynthesis (overlap-add)
Scale intensity: 66
Save as WAV file: file$
