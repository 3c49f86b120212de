gb-london-lez:
  basis: Border of Greater London
  accuracy_m: 3000
  areas: { dataset: london_boroughs, names: [Greater London] }
