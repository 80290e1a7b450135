// React's development build captures a stack trace per element. Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
