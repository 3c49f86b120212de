no-oslo:
  basis: Municipal border of Oslo
  accuracy_m: 2000
  areas: { dataset: regions, names: [Oslo] }
