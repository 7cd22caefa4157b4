// Does nothing: it only has to outlive the visit.
