export default {
  signs: {
    alarm: `anafila* șoc_alergic ambulan* salvare smurd urgență urgențe la_spital supradoz* luat_prea_multe|mult sufoc*
      mă|se_înec|îneacă gâfâi* șuier* horcăi* leșin* răgușit* convulsii simt|cred_că_mor criză_de_astm nod_în_gât
      negru_în_fața văd_negru nu_se_trezește nu_se_mai_trezește nu_mai_răspunde|reacționează cad_din_picioare învineț*`,
    allergic: 'reacție_alergică',
    severe: 'severă gravă puternică urâtă ajutor fac face',
    everywhere: 'tot_corpul peste_tot',
  },
  parts: {
    breath: 'respir*',
    air: 'aer',
    voice: 'înghit* vorbi vorbesc vorbește',
    bloodPressure: 'tensiun*',
  },
  complaints: {
    swollen: 'umfl*',
    big: 'mare mari groasă groase uriașă dublă',
    tight: 'strâng* strâns* închi* îngust* bloch* apasă',
    odd: 'ciudat* amorț*',
    blue: 'vinete vânătă albastr*',
    hard: 'nu abia deloc fără',
    falling: 'scăzut* scade prăbuș*',
  },
  harmless: {
    other: `test|testul_respirator respirație_urâtă aer_cald|rece|condiționat aer_în_burtă|stomac gata găti
      piept_de_pui|curcan|rață|porc limbă_de_vită|porc|mare gură_de fructe|sare_de_mare`,
  },
};
