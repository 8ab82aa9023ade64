/* On a phone, a covered screen keeps its size. Without one, Home's list would lose its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
